import { newAccount, PRINCIPAL, type Cases } from './common';
import { PASSWORD } from '../../support';

const newMember = s => s.addMember('teacher', 'Forgetful');

// prettier-ignore
export const signInCases: Cases = {
  register: [['anyone', () => ({ displayName: 'New', ...newAccount() })]],
  login: [['anyone', s => ({ phoneOrEmail: s.unlinked.phoneOrEmail, password: PASSWORD })]],
  logout: [['signed in', () => ({})]],
  changePassword: [['signed in', () => ({ currentPassword: PASSWORD, newPassword: PASSWORD })]],
  changeLogin: [['signed in', newAccount]],
  createResetCode: [[PRINCIPAL, async s => ({ id: (await newMember(s)).membership.id })]],
  redeemResetCode: [['anyone', async s => {
    const { membership, phoneOrEmail } = await newMember(s);
    const { code } = await s.principal.api.createResetCode(membership);
    return { phoneOrEmail, code, newPassword: PASSWORD };
  }]],
  deleteAccount: [['signed in', () => ({ password: PASSWORD })]],
};
