import { create } from 'zustand';

/** The cafe that a wide screen shows beside its tabs. */
export const useCafePanel = create<{ cafeId: string | null }>(() => ({ cafeId: null }));

export const closeCafePanel = () => useCafePanel.setState({ cafeId: null });
