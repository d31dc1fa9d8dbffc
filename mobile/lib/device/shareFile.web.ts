import type * as Phone from './shareFile';

let href = '';

export const deleteSharedFile: typeof Phone.deleteSharedFile = async () =>
  URL.revokeObjectURL(href);

export const shareFile: typeof Phone.shareFile = async (name, text) => {
  await deleteSharedFile();
  href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
};
