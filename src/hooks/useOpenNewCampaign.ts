import { useNavigation } from '@react-navigation/native';

import { useOwnBrandQuery } from '@/api/brands';
import { hasUsablePlan } from '@/utils/plan';

/** Returns the action of Create: the editor, by way of the paywall when there is no plan. */
export function useOpenNewCampaign(): () => void {
  const navigation = useNavigation();
  const brand = useOwnBrandQuery().data;

  return () => {
    if (brand === null) {
      navigation.navigate('EditBrand');
    } else if (brand && hasUsablePlan(brand)) {
      navigation.navigate('CampaignEditor');
    } else {
      // The paywall waits for a brand that has not loaded, and forwards one with an active plan.
      navigation.navigate('Paywall', { next: 'editor' });
    }
  };
}
