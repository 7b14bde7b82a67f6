/** The messages of the react-admin components that the console renders. */
export const arabicFrameworkMessages = {
  ra: {
    action: {
      back: 'رجوع',
      cancel: 'إلغاء',
      clear_input_value: 'امسح النص',
      close: 'إغلاق',
      delete: 'حذف',
      edit: 'تعديل',
      open_menu: 'افتح القائمة',
      save: 'حفظ',
      search: 'بحث',
    },
    auth: { auth_check_error: 'سجّل الدخول للمتابعة' },
    input: { password: { toggle_hidden: 'أظهر كلمة المرور', toggle_visible: 'أخفِ كلمة المرور' } },
    message: {
      details: 'التفاصيل',
      error: 'حدث خطأ في المتصفح ولم يكتمل طلبك.',
      invalid_form: 'راجع الحقول المعلَّمة بالأحمر',
      loading: 'لحظة من فضلك',
      unsaved_changes: 'لم تُحفظ تعديلاتك بعد. هل تريد المغادرة من دونها؟',
    },
    notification: {
      http_error: 'تعذّر الاتصال بالخادم',
      item_doesnt_exist: 'هذا المحتوى غير موجود',
      logged_out: 'انتهت جلستك. سجّل الدخول من جديد.',
      not_authorized: 'ليست لديك صلاحية لهذه الصفحة',
    },
    page: { create: 'إضافة %{name}', edit: 'تعديل %{name}', error: 'حدث خطأ', list: '%{name}', loading: 'جارٍ التحميل' },
    validation: { required: 'هذا الحقل مطلوب' },
  },
};
