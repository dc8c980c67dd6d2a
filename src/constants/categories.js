/** Icon name by creator category, in the order that pickers list the categories. */
export const CATEGORY_ICONS = {
  filmmaker: 'videocam',
  photographer: 'camera',
  musician: 'musical-notes',
  designer: 'color-palette',
  video_editor: 'film',
  writer: 'create',
  brand: 'pricetag',
  artist: 'brush',
  audio: 'headset',
  podcaster: 'mic',
  streamer: 'game-controller',
  lifestyle: 'sunny',
  educator: 'school',
  developer: 'code-slash',
  other: 'sparkles',
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS);
