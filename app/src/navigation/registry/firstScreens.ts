// The first web bundle: only sign-in and My sessions, which must not import zod.
export { MySessionsScreen as MySessions } from '@/screens/MySessions/MySessionsScreen';
export { SignInScreen as SignIn } from '@/screens/SignIn/SignInScreen';
