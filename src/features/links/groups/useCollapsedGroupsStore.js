import { createUserStore } from '@/utils/createUserStore';

/** The groups that are collapsed in the library. The ID null stands for the ungrouped links. */
export const useCollapsedGroupsStore = createUserStore('collapsedGroups', (set) => ({
  collapsedGroupIds: [],
  setCollapsed: (groupIds, isCollapsed) =>
    set(({ collapsedGroupIds }) => {
      const otherIds = collapsedGroupIds.filter((id) => !groupIds.includes(id));
      return { collapsedGroupIds: isCollapsed ? [...otherIds, ...groupIds] : otherIds };
    }),
}));
