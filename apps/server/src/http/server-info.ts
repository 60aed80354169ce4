import { anyone, read } from '../kernel/handler';

export const serverInfoHandlers = read('getServerInfo', {
  allow: anyone,
  run: ({ services: { policy } }) => ({
    privacyUrl: policy.privacyUrl,
    openToNewKindergartens: policy.openToNewKindergartens,
  }),
});
