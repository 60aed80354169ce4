import { ApiError } from '@sprout/core';

import { OperatorError } from './operator-error';
import { NewerDatabaseError } from '../db/migrate';

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

/** The driver's own failures, such as a timeout, carry no code and have no class. */
const FROM_POSTGRES_DRIVER = /node_modules[\\/]pg(-\w+)?[\\/]/;

const FILE_FAULTS: Record<string, string> = {
  EACCES: 'this user has no permission there',
  EPERM: 'this user has no permission there',
  EROFS: 'that disk is read-only',
  ENOSPC: 'the disk is full',
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'a file is where a folder should be',
  EEXIST: 'a file is already there',
  EISDIR: 'it is a folder',
};

function listenFault({ code, address, port }: SystemError): string {
  if (code === 'EADDRINUSE') {
    return `Port ${port} is in use, perhaps by another Sprout. Stop that program, or set PORT to a free port.`;
  }
  if (code === 'EACCES')
    return `This user may not listen on port ${port}. Set PORT to 1024 or above.`;
  return `Cannot listen on ${address} (${code}). Set HOST to an address of this machine.`;
}

/** A plain sentence for a failure that the operator can mend; nothing for a fault of ours. */
export function explain(error: unknown): string | undefined {
  if (error instanceof OperatorError || error instanceof NewerDatabaseError) return error.message;
  if (error instanceof ApiError) return `${error.message}.`;
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (!(error instanceof Error)) return undefined;

  const { code = '', syscall, path, stack = '', message } = error as SystemError;
  if (syscall === 'listen') return listenFault(error);
  if (syscall === 'getaddrinfo') return `Unknown host (${message}). Check HOST and DATABASE_URL.`;
  if (syscall === 'connect' || FROM_POSTGRES_DRIVER.test(stack)) {
    return `Cannot use PostgreSQL: ${message}. Check that it is running, and DATABASE_URL.`;
  }
  if (code.startsWith('SQLITE_')) {
    return `Cannot use the database in DATA_DIR: ${message}. Check the folder's owner and free space.`;
  }
  const fault = FILE_FAULTS[code];
  return fault && `Cannot use ${path ?? 'a file'}: ${fault}.`;
}
