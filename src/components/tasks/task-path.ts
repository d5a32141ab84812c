/** Returns "Project › Parent", or the one name that is set. */
export function formatTaskPath(projectName: string | null, parentTitle: string | null | undefined): string {
  return [projectName, parentTitle].filter(Boolean).join(' › ');
}
