import creditCard from '@iconify-icons/mdi/credit-card-outline';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useTimeZone } from '../../hooks/useAccount';
import { formatTime } from '../../utils/dates';

/** For a request whose payment is not held yet. */
export function CheckoutPrompt({ appointment: { checkoutUrl, payBy } }) {
  const kept = `Your time is kept until ${formatTime(payBy, useTimeZone())}.`;
  if (!checkoutUrl) {
    return (
      <Banner
        icon={creditCard}
        title="Confirming your payment"
        message={`The payment service has not answered yet. There is no need to pay again. ${kept}`}
      />
    );
  }
  return (
    <>
      <Banner
        icon={creditCard}
        title="Finish paying"
        message={`The lawyer gets your request once you have paid. ${kept}`}
      />
      <Button
        label="Open the payment page"
        needsNetwork
        onPress={() => Linking.openURL(checkoutUrl)}
      />
    </>
  );
}
