import { translated } from '../translated';

export const pages = translated({}, {});
