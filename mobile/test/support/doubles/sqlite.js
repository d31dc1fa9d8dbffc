// The native half of expo-sqlite, over real SQLite in WebAssembly. Only the async API exists.
const initSqlJs = require('sql.js/dist/sql-wasm-inline.js');

const disk = { engine: initSqlJs(), files: new Map() };

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    const { Database } = await disk.engine;
    if (!disk.files.has(this.path)) disk.files.set(this.path, new Database());
    this.file = disk.files.get(this.path);
  }
  async execAsync(source) {
    this.file.exec(source);
  }
  async prepareAsync(statement, source) {
    statement.prepared = this.file.prepare(source);
  }
  async closeAsync() {}
}

class NativeStatement {
  async runAsync({ file }, params, _blobs, positional) {
    this.prepared.bind(positional ? Object.values(params) : params);
    const firstRowValues = this.nextRow();
    const changes = file.getRowsModified();
    const [[lastInsertRowId]] = file.exec('SELECT last_insert_rowid()')[0].values;
    return { firstRowValues, changes, lastInsertRowId };
  }
  nextRow() {
    return this.prepared.step() ? this.prepared.get() : null;
  }
  async stepAsync() {
    return this.nextRow();
  }
  async getAllAsync() {
    const rows = [];
    for (let row; (row = this.nextRow());) rows.push(row);
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async resetAsync() {
    this.prepared.reset();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(path) {
    disk.files.delete(path);
  },
  disk,
};
