import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/TabBar';
import { usePreferences } from '@/hooks/usePreferences';

export default function TabLayout() {
  const hasCity = usePreferences((state) => state.city !== null);
  if (!hasCity) return <Redirect href="/city" />;

  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
