import { HomeScreen } from '@/features/home';
import { NotificationsButton } from '@/features/notifications';
import { usePreferences } from '@/hooks/usePreferences';

export default function HomeRoute() {
  const city = usePreferences((state) => state.city);
  return city && <HomeScreen key={city.id} city={city} headerAction={<NotificationsButton />} />;
}
