import type { Server } from '@midwatch/core';

export const WriteModeControls = (_props: { server: Server }): null => null;
export const WriteBanner = (_props: { server: Server }): null => null;
