"""The sign-in email. Its translations are model-written."""

from email.message import EmailMessage
from typing import NamedTuple

from nadeuri.auth.codes import CODE_LIFETIME_MINUTES
from nadeuri.core.enums import Language


class EmailText(NamedTuple):
    subject: str
    instruction: str
    disclaimer: str


EMAIL_TEXTS = {
    Language.EN: EmailText(
        "Your Nadeuri sign-in code",
        "Enter this code in Nadeuri within {minutes} minutes to sign in:",
        "Don't share it with anyone. If you didn't ask for a code, you can ignore this email.",
    ),
    Language.KO: EmailText(
        "나들이 로그인 인증번호",
        "{minutes}분 안에 나들이 앱에 아래 인증번호를 입력해 주세요.",
        "인증번호를 다른 사람에게 알려 주지 마세요. 요청하지 않으셨다면 이 메일을 무시해 주세요.",
    ),
    Language.JA: EmailText(
        "Nadeuri のログイン認証コード",
        "{minutes}分以内に、次の認証コードを Nadeuri に入力してください。",
        "コードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。",
    ),
    Language.ZH_HANS: EmailText(
        "你的 Nadeuri 登录验证码",
        "请在 {minutes} 分钟内在 Nadeuri 中输入以下验证码完成登录：",
        "请勿将验证码告诉他人。如果这不是你本人的操作，请忽略此邮件。",
    ),
    Language.ZH_HANT: EmailText(
        "你的 Nadeuri 登入驗證碼",
        "請於 {minutes} 分鐘內在 Nadeuri 輸入以下驗證碼完成登入：",
        "請勿將驗證碼告訴他人。如果這不是你本人的操作，請忽略這封郵件。",
    ),
    Language.VI: EmailText(
        "Mã đăng nhập Nadeuri của bạn",
        "Nhập mã này vào Nadeuri trong vòng {minutes} phút để đăng nhập:",
        "Đừng chia sẻ mã với bất kỳ ai. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.",
    ),
    Language.TH: EmailText(
        "รหัสเข้าสู่ระบบ Nadeuri ของคุณ",
        "กรอกรหัสนี้ใน Nadeuri ภายใน {minutes} นาทีเพื่อเข้าสู่ระบบ",
        "อย่าบอกรหัสนี้กับผู้อื่น หากคุณไม่ได้ขอรหัส โปรดละเว้นอีเมลฉบับนี้",
    ),
    Language.FR: EmailText(
        "Votre code de connexion Nadeuri",
        "Saisissez ce code dans Nadeuri d’ici {minutes} minutes pour vous connecter :",
        "Ne le communiquez à personne. Si vous n’avez pas demandé de code, ignorez cet e-mail.",
    ),
    Language.DE: EmailText(
        "Dein Anmeldecode für Nadeuri",
        "Gib diesen Code innerhalb von {minutes} Minuten in Nadeuri ein, um dich anzumelden:",
        "Gib ihn nicht weiter. Wenn du keinen Code angefordert hast, ignoriere diese E-Mail.",
    ),
    Language.ES: EmailText(
        "Tu código de acceso a Nadeuri",
        "Introduce este código en Nadeuri en los próximos {minutes} minutos para iniciar sesión:",
        "No lo compartas con nadie. Si no has pedido un código, ignora este correo.",
    ),
    Language.RU: EmailText(
        "Ваш код для входа в Nadeuri",
        "Чтобы войти, введите этот код в Nadeuri в течение {minutes} минут:",
        "Никому не сообщайте его. Если вы не запрашивали код, проигнорируйте это письмо.",
    ),
    Language.NE: EmailText(
        "Nadeuri साइन-इन कोड",
        "साइन इन गर्न {minutes} मिनेटभित्र Nadeuri मा यो कोड हाल्नुहोस्:",
        "यो कोड कसैलाई नदिनुहोस्। तपाईंले कोड माग्नुभएको होइन भने यो इमेल बेवास्ता गर्नुहोस्।",
    ),
    Language.MN: EmailText(
        "Таны Nadeuri-д нэвтрэх код",
        "Нэвтрэхийн тулд энэ кодыг {minutes} минутын дотор Nadeuri-д оруулна уу:",
        "Кодоо хэнд ч бүү хэлээрэй. Хэрэв та код хүсээгүй бол энэ имэйлийг тоохгүй байж болно.",
    ),
}


def build_code_email(email: str, code: str, language: Language) -> EmailMessage:
    text = EMAIL_TEXTS[language]
    instruction = text.instruction.format(minutes=CODE_LIFETIME_MINUTES)
    message = EmailMessage()
    message["To"] = email
    # The code stays out of the subject, which mail servers log and lock screens show.
    message["Subject"] = text.subject
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{instruction}\n\n{code}\n\n{text.disclaimer}\n", cte="quoted-printable")
    message["Content-Language"] = language.value
    return message
