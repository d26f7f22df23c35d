import {useNavigation} from '@react-navigation/native';
import {type PassportCard, useRedeemCard} from '../../api/passport';
import {useToast} from '../../components/Toast';
import {useApiErrors} from '../../services/useApiErrors';

/** Returns a function that queues a card's redemption and opens its voucher. */
export function useRedeemAction(): (card: PassportCard) => Promise<void> {
  const navigation = useNavigation();
  const redeemCard = useRedeemCard();
  const showToast = useToast();
  const {getErrorMessage} = useApiErrors();

  return async card => {
    try {
      await redeemCard(card);
      navigation.navigate('Voucher', {voucherId: card.id});
    } catch (error) {
      showToast({tone: 'warning', message: getErrorMessage(error)});
    }
  };
}
