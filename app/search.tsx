import { Redirect, useLocalSearchParams } from 'expo-router';

import { SearchScreen } from '@/features/search';
import { usePreferences } from '@/hooks/usePreferences';

export default function SearchRoute() {
  const city = usePreferences((state) => state.city);
  const { q = '' } = useLocalSearchParams();
  if (!city) return <Redirect href="/city" />;
  return <SearchScreen key={city.id} city={city} initialText={String(q)} />;
}
