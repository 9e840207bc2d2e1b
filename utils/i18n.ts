import { createInstance } from "i18next";

import en from "@/locales/en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    keySeparator: false;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  keySeparator: false,
  initAsync: false,
  // React Native draws text as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
