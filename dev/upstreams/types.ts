export type FakeResponse = { status?: number; contentType?: string; body: unknown };

/** A fake of one service that the Django server calls. It is served under `/<name>`. */
export type FakeUpstream = {
  name: string;
  /** Handlers by path below `/<name>`, such as `/api`. A string body is sent as it is, any other as JSON. */
  routes: Record<string, (url: URL) => FakeResponse | Promise<FakeResponse>>;
  /** The server settings that point at this fake. `baseUrl` ends with `/<name>`. */
  getEnvironment(baseUrl: string): Record<string, string>;
  /** Argument lists for `manage.py`, run once the database is migrated and the fakes listen. */
  setupCommands?: string[][];
};
