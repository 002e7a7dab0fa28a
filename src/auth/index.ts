export { SessionProvider, useSession } from './SessionProvider';
export { SwitchAccountButton } from './SwitchAccountButton';
export { isOnboarded, useCurrentUser, type OnboardedUser } from './useCurrentUser';
export { UserLoader } from './UserLoader';
export { useSignIn } from './useSignIn';
