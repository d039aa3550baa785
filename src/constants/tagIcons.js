/** A tag stores the key, so a key can never be renamed or removed. */
export const TAG_ICONS = new Map([
  ['pill', '💊'],
  ['plant', '🌱'],
  ['water', '💧'],
  ['cat', '🐱'],
  ['dog', '🐶'],
  ['fish', '🐟'],
  ['tooth', '🦷'],
  ['shower', '🚿'],
  ['lotion', '🧴'],
  ['laundry', '🧺'],
  ['bed', '🛏️'],
  ['broom', '🧹'],
  ['trash', '🗑️'],
  ['cooking', '🍳'],
  ['coffee', '☕'],
  ['bottle', '🍼'],
  ['weights', '🏋️'],
  ['running', '🏃'],
  ['meditation', '🧘'],
  ['book', '📖'],
  ['key', '🔑'],
  ['car', '🚗'],
  ['battery', '🔋'],
  ['star', '⭐'],
]);

export const DEFAULT_TAG_ICON = 'star';
