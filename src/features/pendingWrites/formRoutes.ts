import {addVenueWrite, editVenueWrite} from '../../api/adminBusinesses';
import {saveGuideWrite} from '../../api/adminGuides';
import {savePlaceWrite} from '../../api/adminPlaces';
import {registerWrite, saveProfileWrite} from '../../api/businesses';
import {setReplyWrite} from '../../api/businessReviews';
import {saveCampaignWrite} from '../../api/managedCampaigns';
import {saveEventWrite} from '../../api/managedEvents';
import {saveStoryWrite} from '../../api/managedStories';
import {
  saveComboWrite,
  saveItemWrite,
  saveSectionWrite,
} from '../../api/menuEditorWrites';
import type {WriteDefinition} from '../../api/queuedWrites';
import {applyRepricingWrite} from '../../api/repricing';
import {saveReviewWrite} from '../../api/reviews';
import {createProgramWrite, updateProgramWrite} from '../../api/stampPrograms';
import type {QueuedWrite} from '../../store/writeQueueSlice';

type ParamList = ReactNavigation.RootParamList;
export type FormRoute = {
  [Name in keyof ParamList]: [name: Name, params: ParamList[Name]];
}[keyof ParamList];

function defineFormRoute<Input>(
  {type}: WriteDefinition<Input>,
  getRoute: (input: Input) => FormRoute | undefined,
) {
  return {type, getRoute: (input: unknown) => getRoute(input as Input)};
}

/** A route is derived from a write's input, so it is not part of the stored queue. */
const FORM_ROUTES = [
  defineFormRoute(saveReviewWrite, ({target}) => ['ReviewComposer', target]),
  defineFormRoute(setReplyWrite, ({businessId, reply}) =>
    reply ? ['BusinessReviews', {businessId}] : undefined,
  ),
  defineFormRoute(saveSectionWrite, ({businessId, isNew, section}) => [
    'MenuSectionEditor',
    {businessId, sectionId: isNew ? undefined : section.id},
  ]),
  defineFormRoute(saveItemWrite, ({businessId, isNew, item}) => [
    'MenuItemEditor',
    {businessId, itemId: isNew ? undefined : item.id},
  ]),
  defineFormRoute(saveComboWrite, ({businessId, isNew, combo}) => [
    'ComboEditor',
    {businessId, comboId: isNew ? undefined : combo.id},
  ]),
  defineFormRoute(applyRepricingWrite, ({businessId}) => [
    'Repricing',
    {businessId},
  ]),
  defineFormRoute(saveCampaignWrite, ({businessId, isNew, campaign}) => [
    'CampaignEditor',
    {businessId, editId: isNew ? undefined : campaign.id},
  ]),
  defineFormRoute(saveStoryWrite, ({businessId, isNew, story}) => [
    'StoryEditor',
    {businessId, editId: isNew ? undefined : story.id},
  ]),
  defineFormRoute(saveEventWrite, ({isNew, event}) => {
    const editId = isNew ? undefined : event.id;
    return event.business_id
      ? ['EventEditor', {businessId: event.business_id, editId}]
      : ['AdminEventEditor', {editId}];
  }),
  defineFormRoute(createProgramWrite, ({businessId}) => [
    'StampProgramEditor',
    {businessId},
  ]),
  defineFormRoute(updateProgramWrite, ({businessId, id}) => [
    'StampProgramEditor',
    {businessId, programId: id},
  ]),
  defineFormRoute(registerWrite, () => ['BusinessRegistration', undefined]),
  defineFormRoute(saveProfileWrite, ({businessId}) => [
    'BusinessProfileEditor',
    {businessId},
  ]),
  defineFormRoute(addVenueWrite, () => ['AdminVenueCreator', undefined]),
  defineFormRoute(editVenueWrite, ({businessId}) => [
    'AdminVenueEditor',
    {businessId},
  ]),
  defineFormRoute(savePlaceWrite, ({isNew, place}) => [
    'AdminPlaceEditor',
    {placeId: isNew ? undefined : place.id},
  ]),
  defineFormRoute(saveGuideWrite, ({isNew, guide}) => [
    'AdminGuideEditor',
    {guideId: isNew ? undefined : guide.id},
  ]),
];

/** Returns the screen of the form that can reopen `write`, if there is one. */
export function getFormRoute(write: QueuedWrite): FormRoute | undefined {
  return FORM_ROUTES.find(({type}) => type === write.type)?.getRoute(
    write.input,
  );
}
