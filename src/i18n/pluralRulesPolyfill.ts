// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';

/** By default the polyfill classifies 1003 as "1,003", which is wrong in Arabic and Romanian. */
class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: Intl.LocalesArgument, options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locales, ungroupedOptions);
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
