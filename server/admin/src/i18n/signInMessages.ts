export const englishSignInMessages = {
  signIn: {
    title: 'Sign in',
    subtitle: 'Use your Qareeb administrator account.',
    tagline: 'Publish what matters, and keep the neighbourhood trustworthy.',
    email: 'E-mail address',
    password: 'Password',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password? Reset it in the Qareeb app.',
    notAdmin: 'This account is not an administrator. Ask whoever runs the server to give it access.',
  },
  secondFactor: {
    enrollment: {
      title: 'Set up two-step sign-in',
      message: 'Scan this with an authenticator app on your phone, then enter the code that it shows.',
    },
    verification: { title: 'Enter your code', message: 'Open your authenticator app and find the code for Qareeb.' },
    qrCode: 'QR code for an authenticator app',
    manualKey: 'Or enter this key in the app',
    code: 'Six-digit code',
    submit: 'Continue',
    lostDevice: 'Lost your phone? Ask whoever runs the server to reset your two-step sign-in.',
  },
};

export const arabicSignInMessages: typeof englishSignInMessages = {
  signIn: {
    title: 'تسجيل الدخول',
    subtitle: 'ادخل بحساب المشرف الخاص بك في قريب.',
    tagline: 'انشر ما يهمّ الناس، وحافظ على ثقة الحيّ.',
    email: 'البريد الإلكتروني',
    password: 'كلمة المرور',
    submit: 'سجّل الدخول',
    forgotPassword: 'نسيت كلمة المرور؟ أعد تعيينها من تطبيق قريب.',
    notAdmin: 'هذا الحساب ليس حساب مشرف. اطلب الصلاحية من مسؤول الخادم.',
  },
  secondFactor: {
    enrollment: {
      title: 'فعّل التحقق بخطوتين',
      message: 'امسح الصورة بتطبيق مصادقة على هاتفك، ثم أدخل الرمز الذي يظهر فيه.',
    },
    verification: { title: 'أدخل رمز التحقق', message: 'افتح تطبيق المصادقة وابحث عن رمز Qareeb.' },
    qrCode: 'رمز QR لتطبيق المصادقة',
    manualKey: 'أو أدخل هذا المفتاح في التطبيق',
    code: 'رمز من ستة أرقام',
    submit: 'متابعة',
    lostDevice: 'فقدت هاتفك؟ اطلب من مسؤول الخادم إعادة ضبط التحقق بخطوتين.',
  },
};
