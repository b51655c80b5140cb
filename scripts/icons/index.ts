// Draws every icon and launch image from the mark in src/theme/mark.ts.
import { androidFiles } from './android';
import { writeAll } from './artwork';
import { iosFiles } from './ios';
import { webFiles } from './web';

void writeAll('ios/Huefelt/Images.xcassets', iosFiles);
void writeAll('android/app/src/main/res', androidFiles);
void writeAll('web/public', webFiles);
