export { TermsScreen as default } from '../features/paywall/LegalScreens';
