import { PRINCIPAL, CLASS_STAFF, FAMILY, MEMBERS, photo, csv, type Cases } from './common';

// prettier-ignore
export const uploadsCases: Cases = {
  createUpload: [[[...MEMBERS, 'foreignPrincipal'], csv]],
  getUpload: [
    [FAMILY, photo('observation')], [FAMILY, photo('message')], [MEMBERS, photo('resource')],
    [CLASS_STAFF, photo('inspection')], [PRINCIPAL, photo('draftInspection')], [['teacher'], photo('loose')],
  ],
};
