import { asOps, resetGround } from '../support/ground';
import { tokenOf } from '../support/ground-direct';
import { CAPTAIN, NO_ROLE, OPS } from '../support/people';

beforeEach(() => resetGround());

test('adding a user does not give a role to an account that someone else made with their address', async () => {
  const request = { email: NO_ROLE.email, name: 'Noor', role: 'crew', password: 'another-password' } as const;
  await expect(asOps('addUser', request)).rejects.toThrow(
    'There is already an account for no-role@chocks.test.',
  );
});

test('a disabled user cannot sign in', async () => {
  await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
  await expect(tokenOf(CAPTAIN)).rejects.toThrow('USER_DISABLED');
});

test('a new role does not enable a disabled user', async () => {
  await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
  await asOps('changeUser', { email: CAPTAIN.email, role: 'crew' });
  await expect(tokenOf(CAPTAIN)).rejects.toThrow('USER_DISABLED');
});

test('a new password ends the old one', async () => {
  await asOps('changeUser', { email: CAPTAIN.email, password: 'another-password' });
  await expect(tokenOf(CAPTAIN)).rejects.toThrow('INVALID_PASSWORD');
});

test.each([{ isDisabled: true }, { role: 'crew' as const }])(
  'ops cannot lock themselves out with %j',
  async (change) => {
    await expect(asOps('changeUser', { email: OPS.email, ...change })).rejects.toThrow('yourself');
  },
);
