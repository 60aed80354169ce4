import { PRINCIPAL, CLASS_STAFF, FAMILY, MEMBERS, photo, csv, type Cases } from './common';

// prettier-ignore
export const uploadsCases: Cases = {
  getServerInfo: [['anyone', () => ({})]],
  createUpload: [[[...MEMBERS, 'foreignPrincipal'], csv]],
  getUpload: [
    [FAMILY, photo('observation')], [FAMILY, photo('message')], [MEMBERS, photo('resource')],
    [CLASS_STAFF, photo('inspection')], [PRINCIPAL, photo('draftInspection')], [['teacher'], photo('loose')],
  ],
};
