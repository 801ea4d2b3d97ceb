import type { en } from "./en";

type WithAnyText<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : WithAnyText<Section[Key]>;
};

/** A section with exactly the keys of its English original. */
export type Translation<Name extends keyof typeof en> = WithAnyText<(typeof en)[Name]>;

export type Language = "en" | "es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
