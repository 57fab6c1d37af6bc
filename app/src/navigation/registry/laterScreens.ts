// Every other screen, exported under the name of its route.
export { MoreScreen as More } from '@/screens/More/MoreScreen';
export { ServerAddressScreen as ServerAddress } from '@/screens/SignIn/ServerAddressScreen';
