export { NotificationsButton } from './NotificationsButton';
export { NotificationsScreen } from './NotificationsScreen';
export { PushPermissionPrompt } from './PushPermissionPrompt';
export { usePushHandling } from './usePushHandling';
