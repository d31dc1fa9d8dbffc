export { FirstLaunch as default } from '@/components/drive/FirstLaunch';
