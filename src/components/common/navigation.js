import { router } from 'expo-router';

// `navigate`, unlike `push`, opens a screen once however often it is tapped for.
const open = (pathname, params) => router.navigate({ pathname, params });

export const openChildForm = (id) => open('/child/form', id && { id });
export const openSummer = (year) => open('/summer/[year]', { year });
export const openMemoryForm = (year) => open('/memory/form', { year });
/** `{id}` edits a milestone; `{year}` starts a new one in that chapter. */
export const openMilestoneForm = (params) => open('/milestone/form', params);
export const openPrivacy = () => open('/settings/privacy');
export const returnToHorizon = () => router.dismissTo('/');
