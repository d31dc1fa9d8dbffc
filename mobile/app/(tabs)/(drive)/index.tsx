export { DriveScreen as default } from '@/components/drive/DriveScreen';
