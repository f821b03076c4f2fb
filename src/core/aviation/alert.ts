// A warning is red and a caution amber, wherever they show.
export type Alert = 'warning' | 'caution';
