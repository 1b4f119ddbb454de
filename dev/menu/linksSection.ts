import type { MenuSection } from './menuSection';

export const linksSection: MenuSection = {
  title: 'Links and quick actions',
  actions: {
    'Quick action: New task': ({ incomingLinks }) => incomingLinks.openLink('sheaf://quick-add'),
    'Quick action: Check in a habit': ({ incomingLinks }) =>
      incomingLinks.openLink('sheaf://habits'),
    'Link to the timer': ({ incomingLinks }) => incomingLinks.openLink('sheaf://timer'),
    'Link to a missing list': ({ incomingLinks }) => incomingLinks.openLink('sheaf://list/missing'),
  },
};
