import { NativeModules } from 'react-native';
import type { SnapshotInfo } from '@/types/backup';

/** What iCloud knows of a file in the app's Documents folder. */
export interface ICloudFile extends SnapshotInfo {
  /** Whether this device has its latest version. */
  isDownloaded: boolean;
  isUploaded: boolean;
  /** Whether iCloud has given up sending it, as when the account is full. */
  hasUploadError: boolean;
}

/**
 * Asks iCloud itself, through ios/Huefelt/ICloudFiles.swift. Reading the folder
 * would show only the files that have reached this device.
 */
export function listICloudFiles(): Promise<ICloudFile[]> {
  return NativeModules.ICloudFiles.list();
}

/** Deletes a file from iCloud, whether or not it has reached this device. */
export function removeICloudFile(name: string): Promise<void> {
  return NativeModules.ICloudFiles.remove(name);
}
