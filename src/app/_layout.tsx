export { RootLayout as default, ROUTER_SETTINGS as unstable_settings } from '../root/RootLayout';
