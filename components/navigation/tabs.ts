/** The tabs in order. `name` is the route's file in `app/(signed-in)/(tabs)`. */
export const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'results', title: 'Results', icon: 'water' },
  { name: 'plan', title: 'Plan', icon: 'leaf' },
  { name: 'content', title: 'Content', icon: 'book' },
  { name: 'account', title: 'Account', icon: 'person-circle' },
] as const;
