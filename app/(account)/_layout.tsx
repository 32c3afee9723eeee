import { AccountLayout } from '@/features/shell';

export default AccountLayout;

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
