import { Redirect, router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/TabBar';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { usePreferences } from '@/hooks/usePreferences';

export default function TabLayout() {
  const hasCity = usePreferences((state) => state.city !== null);
  const hasStore = useSellerState((state) => state.status === 'ready');
  if (!hasCity) return <Redirect href="/city" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen
        name="sell"
        listeners={{
          tabPress(event) {
            if (!hasStore) return;
            event.preventDefault();
            router.navigate('/items/new');
          },
        }}
      />
    </Tabs>
  );
}
