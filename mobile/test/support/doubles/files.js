// expo-file-system and expo-sharing.

/** `cache` maps each file's uri to its text. `shared` lists what the share sheet was handed. */
const files = {
  reset: () => Object.assign(files, { cache: new Map(), shared: [], diskFull: false }),
};
files.reset();

class Entry {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }
  get contents() {
    return [...files.cache.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('Unable to delete: it does not exist');
    this.contents.forEach((uri) => files.cache.delete(uri));
  }
}

class File extends Entry {
  create() {
    if (this.exists) throw new Error('Unable to create: it already exists');
    files.cache.set(this.uri, '');
  }
  write(text) {
    if (files.diskFull) throw new Error('No space left on device');
    files.cache.set(this.uri, text);
  }
}

module.exports = {
  files,
  expoFileSystem: { Directory: Entry, File, Paths: { cache: { uri: 'file:///cache' } } },
  expoSharing: {
    shareAsync: async (uri) => void files.shared.push({ uri, text: files.cache.get(uri) }),
  },
};
