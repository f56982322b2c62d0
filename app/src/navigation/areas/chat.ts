import type { Area } from '../types';

export type ChatParams = {
  Chat: { threadId: string };
};

export const chatArea: Area = { screens: {} };
