/** Who may do what. Free of zod, so any screen may import it. */
import type { User } from './directory';

type Rights = Pick<User, 'gymIds' | 'adminGymIds'>;

export const runsGym = ({ adminGymIds }: Rights, gymId: string): boolean =>
  adminGymIds.includes(gymId);

/** What affects a whole account needs an admin of all that person's gyms. */
export const managesAccount = (admin: Rights, coach: Rights): boolean =>
  coach.gymIds.every((id) => runsGym(admin, id));

/** The sender may see the password, which must not lead to admin rights that they lack. */
export const mayResendInvite = (admin: Rights, coach: Rights): boolean =>
  coach.adminGymIds.every((id) => runsGym(admin, id));

/** For one of the user's own channels. A gym's channel has the gym's id. */
export const moderatesChannel = (user: Rights, channelId: string): boolean =>
  user.gymIds.includes(channelId) ? runsGym(user, channelId) : user.adminGymIds.length > 0;
