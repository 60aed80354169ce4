export * from './backend';
export * from './people';
