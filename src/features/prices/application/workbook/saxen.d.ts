// The package has no types. This is the part of it that we use.
declare module 'saxen' {
  interface Events {
    openTag(
      tag: string,
      attributes: () => Record<string, string | undefined>,
    ): void;
    closeTag(tag: string): void;
    text(text: string): void;
    cdata(text: string): void;
  }

  export class Parser {
    on<Name extends keyof Events>(event: Name, take: Events[Name]): this;
    write(xml: string): this;
    end(): void;
  }

  export function decode(text: string): string;
}
