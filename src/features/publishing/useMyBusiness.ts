import {type MyBusiness, useMyBusinesses} from '../../api/myBusinesses';

export function useMyBusiness(
  businessId: string | null,
): MyBusiness | undefined {
  return useMyBusinesses().data?.businesses.find(({id}) => id === businessId);
}
