import type {UseQueryResult} from '@tanstack/react-query';
import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {businessKeys} from './businesses';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  useQueuedWrite,
} from './queuedWrites';

export type StampProgram = Schemas['StampProgramDetail'];
export type StampProgramList = Schemas['StampProgramList'];

type ProgramTerms = Pick<StampProgram, 'name' | 'reward' | 'stamps_needed'>;

interface ProgramInput {
  businessId: string;
  id: string;
  name: string;
}

export const stampProgramKeys = {
  all: (businessId: string) => ['stampPrograms', businessId] as const,
  list: (businessId: string) => ['stampPrograms', businessId, 'list'] as const,
  cashier: (businessId: string) =>
    ['stampPrograms', businessId, 'cashier'] as const,
  totals: (businessId: string) =>
    ['stampPrograms', businessId, 'totals'] as const,
  history: (businessId: string, staffId?: string) =>
    ['stampPrograms', businessId, 'history', staffId] as const,
};

function buildWriteDetails({businessId, id, name}: ProgramInput) {
  return {
    description: i18n.t('stampPrograms:writes.save', {name}),
    resourceKey: `stampProgram:${id}`,
    invalidates: [
      stampProgramKeys.all(businessId),
      businessKeys.summary(businessId),
    ],
  };
}

function buildProgramPath({businessId, id}: ProgramInput) {
  return {business_id: businessId, program_id: id};
}

export const createProgramWrite = defineWrite(
  'stampPrograms.create',
  (input: ProgramInput & ProgramTerms) => {
    const {businessId, ...body} = input;
    return {
      ...buildWriteDetails(input),
      request: buildRequest(
        'post',
        '/api/v1/businesses/{business_id}/stamp-programs',
        {
          path: {business_id: businessId},
          body,
        },
      ),
    };
  },
);

export const updateProgramWrite = defineWrite(
  'stampPrograms.update',
  (input: ProgramInput & ProgramTerms & {version: number}) => ({
    ...buildWriteDetails(input),
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/stamp-programs/{program_id}',
      {
        path: buildProgramPath(input),
        body: {
          name: input.name,
          reward: input.reward,
          stamps_needed: input.stamps_needed,
          base_version: input.version,
        },
      },
    ),
  }),
);

const setProgramStatusWrite = defineWrite(
  'stampPrograms.setStatus',
  (input: ProgramInput & Pick<StampProgram, 'status'>) => ({
    ...buildWriteDetails(input),
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/stamp-programs/{program_id}/status',
      {
        path: buildProgramPath(input),
        body: {status: input.status},
      },
    ),
  }),
);

const choosePrimaryProgramWrite = defineWrite(
  'stampPrograms.choosePrimary',
  (input: ProgramInput) => ({
    ...buildWriteDetails(input),
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/stamp-programs/{program_id}/primary',
      {
        path: buildProgramPath(input),
      },
    ),
  }),
);

function changeProgram(
  list: StampProgramList,
  id: string,
  changes: Partial<StampProgram>,
): StampProgramList {
  const programs = list.programs.map(program =>
    program.id === id ? {...program, ...changes} : program,
  );
  return {...list, programs};
}

function markPrimaryProgram(
  list: StampProgramList,
  id: string,
): StampProgramList {
  const programs = list.programs.map((program): StampProgram => {
    const isPrimary = program.id === id;
    if (list.active_program_limit === null || program.status === 'archived') {
      return {...program, is_primary: isPrimary};
    }
    return {
      ...program,
      is_primary: isPrimary,
      status: isPrimary ? 'active' : 'paused',
    };
  });
  return {...list, programs};
}

const programUpdates = [
  onWrite(
    createProgramWrite,
    (list: StampProgramList, {id, name, reward, stamps_needed}) => {
      if (list.programs.some(program => program.id === id)) {
        return list;
      }
      const program: StampProgram = {
        id,
        name,
        reward,
        stamps_needed,
        version: 1,
        status: 'active',
        is_primary: false,
        open_card_count: 0,
        redeemed_card_count: 0,
      };
      return {...list, programs: [...list.programs, program]};
    },
  ),
  onWrite(
    updateProgramWrite,
    (list: StampProgramList, {id, name, reward, stamps_needed}) =>
      changeProgram(list, id, {name, reward, stamps_needed}),
  ),
  onWrite(setProgramStatusWrite, (list: StampProgramList, {id, status}) =>
    changeProgram(list, id, {status}),
  ),
  onWrite(choosePrimaryProgramWrite, (list: StampProgramList, {id}) =>
    markPrimaryProgram(list, id),
  ),
];

export function useStampPrograms(
  businessId: string,
): UseQueryResult<StampProgramList> {
  return useOptimisticQuery(
    {
      queryKey: stampProgramKeys.list(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/businesses/{business_id}/stamp-programs', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      // The limit changes with the plan, which is edited elsewhere.
      staleTime: 0,
    },
    programUpdates,
  );
}

export const useSetStampProgramStatus = () =>
  useQueuedWrite(setProgramStatusWrite);
export const useChoosePrimaryStampProgram = () =>
  useQueuedWrite(choosePrimaryProgramWrite);
