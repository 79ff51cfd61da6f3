/** Names a port or service in the container, and carries its type. */
export type Token<T> = symbol & { readonly gives?: T };

export const token = <T>(name: string): Token<T> => Symbol(name);

/** A service that a slice builds from other services, once, when it is first wanted. */
export interface Recipe<T> {
  readonly token: Token<T>;
  build(services: Services): T;
}

export const recipe = <T>(
  name: string,
  build: (services: Services) => T,
): Recipe<T> => ({ token: token(name), build });

export interface Services {
  get<T>(wanted: Token<T> | Recipe<T>): T;
}
