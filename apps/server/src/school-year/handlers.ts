import { rolloverHandlers } from './rollover';
import { rosterFileHandlers } from './roster-files';

export const schoolYearHandlers = { ...rosterFileHandlers, ...rolloverHandlers };
