import { writeAndroidIcons } from './androidIcons';
import { writeIosIcons } from './iosIcons';

void Promise.all([writeAndroidIcons(), writeIosIcons()]);
