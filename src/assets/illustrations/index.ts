export { PRACTICE_IMAGES } from './practices';
export { PRACTICE_THUMBNAILS } from './thumbnails';
export { default as WELCOME_IMAGE } from './welcome.webp';
