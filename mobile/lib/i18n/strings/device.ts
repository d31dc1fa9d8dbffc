import { translated } from '../translated';

export const device = translated({}, {});
