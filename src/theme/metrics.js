export const radii = { input: 8, button: 12, card: 16, hero: 22, round: 999 };

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  iconTile: 42,
  tabBar: 64,
  readableColumn: 720,
  minDeskWidth: 900,
  minDeskHeight: 500,
};
