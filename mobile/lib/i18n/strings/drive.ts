import { translated } from '../translated';

export const drive = translated({}, {});
