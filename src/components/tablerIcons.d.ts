/** The package's export map names per-icon type files that it does not ship. */
declare module '@tabler/icons-react-native/*' {
  import type { ComponentType } from 'react';

  const TablerIcon: ComponentType<{
    size: number;
    color: string;
    strokeWidth: number;
  }>;
  export default TablerIcon;
}
