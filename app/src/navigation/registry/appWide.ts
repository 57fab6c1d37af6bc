// Components that are mounted above every screen while someone is signed in.
export { PushHost } from '@/components/features/inbox/PushHost';
