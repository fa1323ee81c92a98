import type {Theme} from './Theme';

const metrics: Omit<Theme, 'isDark' | 'colors'> = {
  fonts: {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    extraBold: 'Inter-ExtraBold',
  },
  fontSizes: {
    caption: 12,
    small: 14,
    body: 16,
    subtitle: 18,
    title: 22,
    heading: 30,
    display: 38,
    hero: 46,
  },
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48},
  radii: {sm: 6, md: 12, lg: 16, card: 20, full: 999},
};

const accent = {primary: '#4A90E2', secondary: '#7B68EE', button: '#2F74CC'};

export const darkTheme: Theme = {
  ...metrics,
  isDark: true,
  colors: {
    background: {
      primary: '#0a0e1a',
      gradient: ['#0a0e1a', '#12182e', '#1a2440', '#233052'],
      glow: '#5A8CDC',
      glowOpacity: 0.34,
    },
    surface: {
      card: 'rgba(255,255,255,0.07)',
      raised: 'rgba(255,255,255,0.13)',
      overlay: '#18203A',
      navigation: '#0E1426',
      scrim: 'rgba(4,6,14,0.74)',
    },
    text: {
      primary: '#FFFFFF',
      secondary: '#B8C3D9',
      placeholder: '#A0ACC5',
      onAccent: '#FFFFFF',
    },
    ui: {border: 'rgba(255,255,255,0.13)', divider: 'rgba(255,255,255,0.10)'},
    accent,
    focus: {fill: '#FFFFFF', text: '#0a0e1a', secondaryText: '#3E4A63'},
    tones: {
      neutral: {
        text: '#B8C3D9',
        fill: 'rgba(255,255,255,0.10)',
        border: 'rgba(255,255,255,0.20)',
      },
      accent: {
        text: '#8DBBF2',
        fill: 'rgba(74,144,226,0.16)',
        border: 'rgba(141,187,242,0.40)',
      },
      success: {
        text: '#5FD39A',
        fill: 'rgba(95,211,154,0.13)',
        border: 'rgba(95,211,154,0.40)',
      },
      warning: {
        text: '#FFB86B',
        fill: 'rgba(255,184,107,0.14)',
        border: 'rgba(255,184,107,0.45)',
      },
      error: {
        text: '#FF8A80',
        fill: 'rgba(255,90,80,0.12)',
        border: 'rgba(255,138,128,0.45)',
      },
    },
  },
};

export const lightTheme: Theme = {
  ...metrics,
  isDark: false,
  colors: {
    background: {
      primary: '#F9F9F9',
      gradient: ['#F9F9F9', '#F5F6F9', '#F0F2F7', '#EBEEF5'],
      glow: '#5A8CDC',
      glowOpacity: 0.18,
    },
    surface: {
      card: 'rgba(255,255,255,0.86)',
      raised: 'rgba(31,41,55,0.07)',
      overlay: '#FFFFFF',
      navigation: '#FFFFFF',
      scrim: 'rgba(17,24,39,0.50)',
    },
    text: {
      primary: '#1F2937',
      secondary: '#4B5563',
      placeholder: '#667085',
      onAccent: '#FFFFFF',
    },
    ui: {border: 'rgba(31,41,55,0.14)', divider: 'rgba(31,41,55,0.08)'},
    accent,
    focus: {fill: '#1F2937', text: '#FFFFFF', secondaryText: '#D1D5DB'},
    tones: {
      neutral: {
        text: '#4B5563',
        fill: 'rgba(31,41,55,0.07)',
        border: 'rgba(31,41,55,0.20)',
      },
      accent: {
        text: '#1B5BAB',
        fill: '#E4EEFB',
        border: 'rgba(47,116,204,0.40)',
      },
      success: {
        text: '#11693E',
        fill: '#E2F4EA',
        border: 'rgba(17,105,62,0.35)',
      },
      warning: {
        text: '#8A4700',
        fill: '#FFF1DC',
        border: 'rgba(138,71,0,0.35)',
      },
      error: {
        text: '#B3261E',
        fill: '#FDEBEA',
        border: 'rgba(179,38,30,0.35)',
      },
    },
  },
};
